import { createBrowserRouter } from 'react-router';

import { AlertsPage } from '@console/pages/alerts/AlertsPage';
import { AuditPage } from '@console/pages/AuditPage';
import { SessionGate } from '@console/pages/auth/SessionGate';
import { CrashPage, NotFoundPage } from '@console/pages/ErrorPages';
import { LibraryPage } from '@console/pages/library/LibraryPage';
import { ReviewPage } from '@console/pages/library/ReviewPage';
import { EditWorkPage, NewWorkPage } from '@console/pages/library/WorkEditorPages';
import { WorkPage } from '@console/pages/library/WorkPage';
import { MemberPage } from '@console/pages/members/MemberPage';
import { MembersPage } from '@console/pages/members/MembersPage';
import { OverviewPage } from '@console/pages/overview/OverviewPage';
import { ProductsPage } from '@console/pages/ProductsPage';
import { QuestionsPage } from '@console/pages/quiz/QuestionsPage';
import { SchedulePage } from '@console/pages/quiz/SchedulePage';
import { CannabinoidsPage } from '@console/pages/reference/CannabinoidsPage';
import { TerpenesPage } from '@console/pages/reference/TerpenesPage';
import { AppealsPage } from '@console/pages/reports/AppealsPage';
import { CasePage } from '@console/pages/reports/CasePage';
import { ReportsPage } from '@console/pages/reports/ReportsPage';
import { TermsPage } from '@console/pages/reports/TermsPage';
import { SpotImportPage } from '@console/pages/spots/SpotImportPage';
import { SpotsPage } from '@console/pages/spots/SpotsPage';

/** Every page of the console. */
export const router = createBrowserRouter(
  [
    {
      Component: SessionGate,
      ErrorBoundary: CrashPage,
      children: [
        { index: true, Component: OverviewPage },
        { path: 'reports', Component: ReportsPage },
        { path: 'reports/:id', Component: CasePage },
        { path: 'appeals', Component: AppealsPage },
        { path: 'members', Component: MembersPage },
        { path: 'members/:id', Component: MemberPage },
        { path: 'terms', Component: TermsPage },
        { path: 'review', Component: ReviewPage },
        { path: 'review/:id', element: <WorkPage parent={{ to: '/review', label: 'Review' }} /> },
        { path: 'library', Component: LibraryPage },
        { path: 'library/new/:format', Component: NewWorkPage },
        { path: 'library/:id', element: <WorkPage parent={{ to: '/library', label: 'Library' }} /> },
        { path: 'library/:id/edit', Component: EditWorkPage },
        { path: 'terpenes', Component: TerpenesPage },
        { path: 'cannabinoids', Component: CannabinoidsPage },
        { path: 'questions', Component: QuestionsPage },
        { path: 'schedule', Component: SchedulePage },
        { path: 'alerts', Component: AlertsPage },
        { path: 'spots', Component: SpotsPage },
        { path: 'spots/import', Component: SpotImportPage },
        { path: 'products', Component: ProductsPage },
        { path: 'audit', Component: AuditPage },
        { path: '*', Component: NotFoundPage },
      ],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
