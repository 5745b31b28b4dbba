import { type TraderDocument, traderRoutes } from '@gareichi/core/api/traderRoutes';
import { Button, Image } from '@mantine/core';
import { Download, FileImage } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { saveFile } from '../../api/files';
import { Dialog } from '../../components/feedback/Dialog';
import { useApiMutation } from '../../hooks/useApiMutation';

/** Shows a photo in a dialog. A PDF is downloaded, so that its content never runs in our origin. */
export function DocumentButton({ document }: { document: TraderDocument }): ReactNode {
  const { t } = useTranslation();
  const [imageUrl, setImageUrl] = useState<string | null>(null);
  const isPhoto = document.contentType.startsWith('image/');
  const download = useApiMutation(traderRoutes.getDocument, {
    onSuccess: bytes =>
      isPhoto
        ? setImageUrl(URL.createObjectURL(new Blob([bytes], { type: document.contentType })))
        : saveFile(bytes, document.fileName),
  });
  const Icon = isPhoto ? FileImage : Download;

  function closeImage(url: string): void {
    URL.revokeObjectURL(url);
    setImageUrl(null);
  }

  return (
    <>
      <Button
        variant="light"
        maw="100%"
        leftSection={<Icon size={16} aria-hidden />}
        loading={download.isPending}
        onClick={() => download.mutate({ params: { id: document.id } })}
      >
        {document.fileName}
      </Button>
      {imageUrl && (
        <Dialog size="xl" title={document.fileName} onClose={() => closeImage(imageUrl)}>
          <Image src={imageUrl} alt={document.fileName} />
          <Button variant="default" mt="md" onClick={() => closeImage(imageUrl)}>
            {t('actions.close')}
          </Button>
        </Dialog>
      )}
    </>
  );
}
