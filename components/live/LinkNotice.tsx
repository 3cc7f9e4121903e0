import Radio from 'lucide-react-native/icons/radio';
import type { BoardState } from '@/stores/boardStore';
import { Notice } from '../ui/notice';

const WORDS = {
  connecting: 'Joining the session…',
  reconnecting: 'Reconnecting to the session…',
  ended: 'The session has ended.',
  refused: 'This session is not open to you.',
};

export function LinkNotice({ link, isRecording }: Pick<BoardState, 'link'> & { isRecording?: boolean }) {
  return (
    <Notice
      icon={Radio}
      message={link !== 'live' && `${WORDS[link]}${isRecording ? ' Your workout keeps recording.' : ''}`}
    />
  );
}
