import type { ComponentType, Ref } from 'react';
import type { Permission } from '@/services/device/permission';

export type BarcodeRead = {
  readonly payload: string;
  /** expo-camera's name for the symbology, such as `qr`, `code128` or `upc_a`. */
  readonly format: string;
};

export type CameraHandle = {
  /** Returns the URI of a temporary image file. */
  takePicture(): Promise<string>;
};

export type CameraPreviewProps = {
  readonly ref?: Ref<CameraHandle>;
  readonly isTorchOn: boolean;
  /** Turns scanning on. It is called repeatedly while a barcode is in view. */
  readonly onBarcode?: (read: BarcodeRead) => void;
  readonly onReady?: () => void;
  readonly onError: (error: Error) => void;
};

export type CameraService = {
  readonly permission: Permission;
  /** Fills its parent. Only one preview or AR scene may be mounted at a time. */
  readonly Preview: ComponentType<CameraPreviewProps>;
};
