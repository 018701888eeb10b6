import type { AreaUi } from '../areas/types';

export const imagesArea: AreaUi = { layout: 'grid', useCreateActions: () => [], kinds: {} };

export const videosArea: AreaUi = { layout: 'grid', useCreateActions: () => [], kinds: {} };
