import { renderHook } from '@testing-library/react-native';
import { useMeasures } from '@/features/workouts/useMeasures';
import '@/i18n';

jest.mock('expo-localization', () => {
  const locales = () => [{ languageTag: 'en-GB', regionCode: 'GB' }];
  return { useLocales: locales, getLocales: locales };
});

it('signs a change of weight, and not one that rounds to nothing', () => {
  const { change } = renderHook(useMeasures).result.current;
  expect([1.5, -1.5, 0, 0.001, -0.001].map(change)).toEqual(['+1.5 kg', '-1.5 kg', '0 kg', '0 kg', '0 kg']);
});
