import type { AreaUi } from '../areas/types';

export const recordingsArea: AreaUi = { layout: 'list', useCreateActions: () => [], kinds: {} };
