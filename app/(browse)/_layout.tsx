export { BrowseFrame as default } from '@/features/navigation/BrowseFrame';
