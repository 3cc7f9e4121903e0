import Building from 'lucide-react-native/icons/building';
import type { Club } from '@/core/contracts/club';
import { Avatar } from '../ui/avatar';

export function ClubLogo({ club, size }: { club: Club | undefined; size: number }) {
  return <Avatar picture={club?.logo_path} fallback={Building} fit="contain" size={size} />;
}
