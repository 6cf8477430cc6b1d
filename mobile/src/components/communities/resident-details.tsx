import type { Membership } from '@liftgate/domain/documents/community';
import { DOCUMENT_RETENTION_DAYS } from '@liftgate/domain/identity-document';
import { formatPhoneNumber } from '@liftgate/domain/phone-number';
import { useTranslation } from 'react-i18next';

import { useStoredDocument } from '../../hooks/communities/use-stored-document';
import { DocumentRow } from '../documents/document-row';
import { ListGroup, ValueRow } from '../shared/list-row';

/** What a resident gave in their application. */
export function ResidentDetails({ membership }: { membership: Membership }) {
  const { t } = useTranslation('communities');
  const document = useStoredDocument(membership);
  return (
    <ListGroup>
      <ValueRow label={t('details.name')} value={membership.name} />
      <ValueRow label={t('details.unit')} value={membership.unit} />
      <ValueRow label={t('details.phone')} value={formatPhoneNumber(membership.phone)} />
      {document && (
        <DocumentRow
          document={document}
          ownerName={membership.name}
          subtitle={t('details.retention', { days: DOCUMENT_RETENTION_DAYS })}
        />
      )}
    </ListGroup>
  );
}
