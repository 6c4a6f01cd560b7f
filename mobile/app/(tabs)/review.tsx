import { ReviewDesk } from '~/components/review/ReviewDesk';
import { ServerData } from '~/components/shell/ServerData';

export default function ReviewTab() {
  return (
    <ServerData>
      <ReviewDesk />
    </ServerData>
  );
}
