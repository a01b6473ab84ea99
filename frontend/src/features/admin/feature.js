import { ROUTES } from '@/navigation/routes';

import { AuditLogScreen } from './screens/AuditLogScreen';
import { CreateAdminScreen } from './screens/CreateAdminScreen';
import { FailingJobsScreen } from './screens/FailingJobsScreen';
import { OverviewScreen } from './screens/OverviewScreen';
import { ReportedAppointmentsScreen } from './screens/ReportedAppointmentsScreen';
import { UserDetailScreen } from './screens/UserDetailScreen';
import { UsersScreen } from './screens/UsersScreen';

const audiences = ['admin'];

export default {
  screens: [
    { name: ROUTES.ADMIN_OVERVIEW, component: OverviewScreen, audiences },
    { name: ROUTES.ADMIN_USERS, component: UsersScreen, audiences },
    { name: ROUTES.ADMIN_USER_DETAIL, component: UserDetailScreen, audiences },
    { name: ROUTES.ADMIN_CREATE, component: CreateAdminScreen, audiences },
    { name: ROUTES.AUDIT_LOG, component: AuditLogScreen, audiences },
    { name: ROUTES.ADMIN_REPORTED_APPOINTMENTS, component: ReportedAppointmentsScreen, audiences },
    { name: ROUTES.ADMIN_FAILING_JOBS, component: FailingJobsScreen, audiences },
  ],
};
