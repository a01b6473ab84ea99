import Store from 'lucide-react-native/icons/store';
import UserX from 'lucide-react-native/icons/user-x';

import { Avatar, IconCircle } from '@/components';

export function PeerAvatar({ peer, size }) {
  if (!peer.name) return <IconCircle icon={UserX} tone="neutral" size={size} />;
  if (peer.role === 'pharmacist') return <IconCircle icon={Store} size={size} />;
  return <Avatar name={peer.name} size={size} />;
}
