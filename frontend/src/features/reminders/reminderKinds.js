import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileHeart from 'lucide-react-native/icons/file-heart';
import Pill from 'lucide-react-native/icons/pill';

export const REMINDER_KINDS = {
  appointment: { preference: 'appointmentReminders', icon: CalendarClock, tone: 'info' },
  medication: { preference: 'medicationReminders', icon: Pill, tone: 'primary' },
  update: { preference: 'updateReminders', icon: FileHeart, tone: 'accent' },
};
