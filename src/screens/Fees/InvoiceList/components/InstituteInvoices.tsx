import { useNavigation, useRoute } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState } from 'react';
import { useFeeSummary, useInvoices } from '../../../../api/invoices';
import type { Schemas } from '../../../../api/types';
import { useLinkedRefetch } from '../../../../api/useLinkedRefetch';
import {
  AppText,
  ChipBar,
  FilterChip,
  Header,
  IconButton,
  PagedList,
  Row,
  RowGroup,
  Screen,
  SearchField,
  type Choice,
} from '../../../../components';
import { useDebouncedValue } from '../../../../hooks/useDebouncedValue';
import type { ScreenProps } from '../../../../navigation/types';
import { formatCount } from '../../../../utils/text';
import { useBatchChoices } from '../../../Setup/hooks/useBatchChoices';
import { FeeHero } from '../../components/FeeHero';
import { InvoiceRow } from '../../components/InvoiceRow';

type Tab = Schemas['InvoiceView'] | 'paid' | undefined;

function listTabs(toConfirmCount = 0): Choice<Tab>[] {
  return [
    { value: undefined, label: 'All' },
    {
      value: 'to_confirm',
      label: toConfirmCount > 0 ? `To confirm ${toConfirmCount}` : 'To confirm',
    },
    { value: 'overdue', label: 'Overdue' },
    { value: 'unpaid', label: 'Unpaid' },
    { value: 'paid', label: 'Paid' },
  ];
}

export function InstituteInvoices() {
  const navigation = useNavigation();
  const { params } = useRoute<ScreenProps<'Fees'>['route']>();
  const [tab, setTab] = useState<Tab>(params?.view);
  const [batchId, setBatchId] = useState<string>();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText);
  const batchChoices = useBatchChoices();
  const invoices = useInvoices({
    search,
    batchId,
    ...(tab === 'paid' ? { status: tab } : { view: tab }),
  });
  const summary = useFeeSummary();
  useLinkedRefetch(invoices, summary);

  const totalCount = invoices.data?.totalCount ?? 0;
  const isFiltered = Boolean(tab || batchId || search);
  const createInvoice = () => navigation.navigate('NewInvoice', {});

  return (
    <Screen
      header={
        <Header
          title="Fees"
          actions={
            <IconButton icon={Plus} label="New invoice" tone="accent" onPress={createInvoice} />
          }
        >
          <SearchField label="Search students" value={searchText} onChange={setSearchText} />
          <ChipBar choices={listTabs(summary.data?.toConfirmCount)} value={tab} onChange={setTab} />
        </Header>
      }
    >
      <PagedList
        query={invoices}
        skeleton="rows"
        getKey={invoice => invoice.id}
        header={
          (totalCount > 0 || batchId !== undefined) && (
            <>
              {!isFiltered && summary.data && (
                <FeeHero summary={summary.data} figure="collectedAmount" />
              )}
              <Row>
                <AppText variant="heading" isFlexible>
                  {invoices.data && formatCount(totalCount, 'invoice')}
                </AppText>
                <FilterChip
                  label="Batch"
                  choices={batchChoices}
                  value={batchId}
                  onChange={setBatchId}
                />
              </Row>
            </>
          )
        }
        renderItem={invoice => (
          <RowGroup>
            <InvoiceRow invoice={invoice} showsStudent />
          </RowGroup>
        )}
        isFiltered={isFiltered}
        emptyState={{
          icon: Wallet,
          message: 'Invoice one student or a whole batch, in instalments if you like.',
          action: { label: 'Create invoices', onPress: createInvoice },
        }}
      />
    </Screen>
  );
}
