export { AssetEditorScreen as default } from '@/components/screens/AssetEditor/AssetEditorScreen';
