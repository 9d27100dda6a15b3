export { AssetSearchScreen as default } from '@/components/screens/Asset/AssetSearchScreen';
