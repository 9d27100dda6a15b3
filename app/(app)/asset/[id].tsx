export { AssetScreen as default } from '@/components/screens/Asset/AssetScreen';
