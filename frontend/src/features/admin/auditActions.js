import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import CircleX from 'lucide-react-native/icons/circle-x';
import Eye from 'lucide-react-native/icons/eye';
import Handshake from 'lucide-react-native/icons/handshake';
import KeyRound from 'lucide-react-native/icons/key-round';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Wallet from 'lucide-react-native/icons/wallet';

export const AUDIT_ACTIONS = {
  read: { icon: Eye, tone: 'info' },
  create: { icon: Plus, tone: 'primary' },
  update: { icon: Pencil, tone: 'accent' },
  delete: { icon: Trash2, tone: 'danger' },
  approve: { icon: BadgeCheck, tone: 'success' },
  reject: { icon: CircleX, tone: 'warning' },
  suspend: { icon: Ban, tone: 'danger' },
  restore: { icon: RotateCcw, tone: 'success' },
  refund: { icon: Wallet, tone: 'warning' },
  retry: { icon: RefreshCw, tone: 'accent' },
  claim: { icon: KeyRound, tone: 'primary' },
  consent: { icon: Handshake, tone: 'success' },
};
