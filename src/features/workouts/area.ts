import type { AreaUi } from '../areas/types';

export const workoutsArea: AreaUi = { layout: 'list', useCreateActions: () => [], kinds: {} };
