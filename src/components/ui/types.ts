import type { LucideIcon } from 'lucide-react-native';

export interface Action {
  label: string;
  icon?: LucideIcon;
  onPress(): void;
}

export interface MenuEntry extends Action {
  icon: LucideIcon;
  danger?: boolean;
}
