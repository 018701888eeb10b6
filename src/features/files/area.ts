import type { AreaUi } from '../areas/types';

export const filesArea: AreaUi = { layout: 'list', useCreateActions: () => [], kinds: {} };
