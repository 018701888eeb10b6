export { ItemRoute as default } from '@/features/editor/ItemRoute';
