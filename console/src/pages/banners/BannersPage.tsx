import { bannerRoutes, type StaffBanner } from '@gareichi/core/api/bannerRoutes';
import { Group } from '@mantine/core';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/client';
import { DialogButton } from '../../components/feedback/DialogButton';
import { ReasonButton } from '../../components/feedback/ReasonButton';
import { ItemLabel } from '../../components/ItemLabel';
import { Page } from '../../components/Page';
import { StatusBadge } from '../../components/StatusBadge';
import { PagedTable } from '../../components/table/PagedTable';
import { useApiInfiniteQuery } from '../../hooks/useApiQuery';
import { useLanguage } from '../../hooks/useLanguage';
import { BannerDialog } from './BannerDialog';

const STATUS_LABELS = {
  active: { ja: '掲載中', en: 'Active' },
  paused: { ja: '停止中', en: 'Paused' },
};

function BannerActions({ banner }: { banner: StaffBanner }): ReactNode {
  const { t } = useTranslation(['banners', 'common']);
  const title = banner.title[useLanguage()];

  return (
    <Group justify="flex-end" gap="xs" wrap="nowrap">
      <DialogButton
        variant="light"
        size="xs"
        renderDialog={close => <BannerDialog banner={banner} onClose={close} />}
      >
        {t('common:actions.edit')}
      </DialogButton>
      <ReasonButton
        isDestructive
        size="xs"
        label={t('common:actions.delete')}
        description={t('deleteDescription', { title })}
        successMessage={t('deleted')}
        onConfirm={reason =>
          api.call(bannerRoutes.deleteBanner, { params: { id: banner.id }, body: { reason } })
        }
      />
    </Group>
  );
}

export function BannersPage(): ReactNode {
  const { t } = useTranslation(['banners', 'common']);
  const language = useLanguage();
  const query = useApiInfiniteQuery(bannerRoutes.listBanners);

  return (
    <Page
      title={t('title')}
      description={t('description')}
      actions={
        <DialogButton
          leftSection={<Plus size={16} aria-hidden />}
          renderDialog={close => <BannerDialog onClose={close} />}
        >
          {t('create')}
        </DialogButton>
      }
    >
      <PagedTable
        label={t('title')}
        query={query}
        emptyState={{ title: t('emptyTitle'), hint: t('emptyHint') }}
        columns={[
          {
            header: t('title'),
            wraps: true,
            render: banner => (
              <ItemLabel
                name={banner.title[language]}
                caption={banner.body[language]}
                photo={banner.photo}
              />
            ),
          },
          {
            header: t('common:table.status'),
            render: banner => (
              <StatusBadge status={banner.isActive ? 'active' : 'paused'} labels={STATUS_LABELS} />
            ),
          },
          { header: t('fields.linkUrl'), wraps: true, render: banner => banner.linkUrl },
          {
            header: t('common:table.actions'),
            align: 'right',
            render: banner => <BannerActions banner={banner} />,
          },
        ]}
      />
    </Page>
  );
}
