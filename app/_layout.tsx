import '../global.css';

export { CrashScreen as ErrorBoundary } from '@/features/navigation/CrashScreen';
export { AppRoot as default } from '@/features/navigation/AppRoot';
