import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AREAS } from '@/core/kinds/areas';
import { LibraryScreen } from '@/features/library/LibraryScreen';
import { NotFoundScreen } from '@/features/navigation/NotFoundScreen';

export default function LibraryRoute(): ReactNode {
  const params = useLocalSearchParams<{ area: string; folder?: string }>();
  const area = AREAS.find((each) => each === params.area);
  return area ? (
    <LibraryScreen key={area} area={area} folderId={params.folder || null} />
  ) : (
    <NotFoundScreen />
  );
}
