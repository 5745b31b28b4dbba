import { createBrowserRouter } from 'react-router';
import { CrashPage, HomeRedirect, NotFoundPage } from './layout/fallbackPages';
import { GuardedPage } from './layout/GuardedPage';
import { GuestLayout } from './layout/GuestLayout';
import { MemberLayout } from './layout/MemberLayout';
import { PAGES } from './pages';
import { PasswordResetPage } from './pages/auth/PasswordResetPage';
import { PhoneSignInPage } from './pages/auth/PhoneSignInPage';
import { SignInPage } from './pages/auth/SignInPage';
import { SignUpPage } from './pages/auth/SignUpPage';

export const router = createBrowserRouter(
  [
    {
      Component: GuestLayout,
      ErrorBoundary: CrashPage,
      children: [
        { path: '/sign-in', Component: SignInPage },
        { path: '/sign-in/phone', Component: PhoneSignInPage },
        { path: '/password-reset', Component: PasswordResetPage },
        { path: '/sign-up', Component: SignUpPage },
      ],
    },
    {
      Component: MemberLayout,
      ErrorBoundary: CrashPage,
      children: [
        { index: true, Component: HomeRedirect },
        ...PAGES.map(page => ({
          path: page.path,
          element: <GuardedPage key={page.path} page={page} />,
        })),
        { path: '*', Component: NotFoundPage },
      ],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
