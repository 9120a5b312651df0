import type { ReactNode } from 'react';
import { Newsletters } from '@/components/company/Newsletters';
import { WelfareOffers } from '@/components/company/WelfareOffers';
import { TabPage } from '@/components/navigation/TabPage';

export default function CompanyTab(): ReactNode {
  return (
    <TabPage title="Company">
      <Newsletters />
      <WelfareOffers />
    </TabPage>
  );
}
