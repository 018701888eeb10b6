import type { AreaUi } from '../areas/types';

export const musicArea: AreaUi = { layout: 'list', useCreateActions: () => [], kinds: {} };
