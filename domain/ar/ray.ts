/** World coordinates in metres, with y up. */
export type Vector3 = readonly [x: number, y: number, z: number];

export type Ray = { readonly origin: Vector3; readonly direction: Vector3 };
