import { TabScreen } from '@/components/shell/Screen';

export default function Route() {
  return <TabScreen title="widgets" />;
}
