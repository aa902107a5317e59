import { useSession } from '../../../context/MemberContext';
import { InstituteInvoices } from './components/InstituteInvoices';
import { StudentInvoices } from './components/StudentInvoices';

export function InvoiceListScreen() {
  return useSession().member.role === 'management' ? <InstituteInvoices /> : <StudentInvoices />;
}
