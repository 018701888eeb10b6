import type { AreaUi } from '../areas/types';

export const sketchesArea: AreaUi = { layout: 'list', useCreateActions: () => [], kinds: {} };
