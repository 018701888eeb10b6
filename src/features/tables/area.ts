import type { AreaUi } from '../areas/types';

export const tablesArea: AreaUi = { layout: 'list', useCreateActions: () => [], kinds: {} };
