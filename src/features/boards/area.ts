import type { AreaUi } from '../areas/types';

export const boardsArea: AreaUi = { layout: 'list', useCreateActions: () => [], kinds: {} };
