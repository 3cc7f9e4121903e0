import CalendarDays from 'lucide-react-native/icons/calendar-days';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';

export const TABS = [
  { name: 'index', label: 'Dashboard', icon: LayoutDashboard },
  { name: 'journal', label: 'Journal', icon: CalendarDays },
  { name: 'workout', label: 'Workout', icon: HeartPulse },
  { name: 'club', label: 'Club', icon: Users },
  { name: 'me', label: 'Me', icon: User },
];
