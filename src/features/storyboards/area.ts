import type { AreaUi } from '../areas/types';

export const storyboardsArea: AreaUi = { layout: 'list', useCreateActions: () => [], kinds: {} };
