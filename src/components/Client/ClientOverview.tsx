import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Client } from '../../domain/documents/client';
import { DetailTitle } from '../Project/DetailTitle';
import { RateRow } from '../Rate/RateRow';
import { ListRow } from '../UI/ListRow';
import { Notice } from '../UI/Notice';
import { ScrollBody } from '../UI/ScrollBody';
import { SectionHeading } from '../UI/SectionHeading';
import { ClientProjectsSection } from './ClientProjectsSection';
import { EarningsSection } from './EarningsSection';
import { UnbilledCard } from './UnbilledCard';
import { useClientActions } from './useClientActions';
import { useClientEntries } from './useClientEntries';
import { useOpenClientEditor } from './useOpenClientEditor';

interface ClientOverviewProps {
  client: Client;
}

export function ClientOverview({ client }: ClientOverviewProps) {
  const { t } = useTranslation();
  const entries = useClientEntries(client.id);
  const openClientEditor = useOpenClientEditor();
  const { toggleArchived, deleteClient } = useClientActions(client);
  return (
    <ScrollBody>
      <View>
        <DetailTitle
          name={client.name}
          editAction={{ label: t('client.edit'), onPress: () => openClientEditor(client.id) }}
        />
        <RateRow subjectId={client.id} />
      </View>
      {client.archived && <Notice icon="archive-outline" message={t('client.archivedNote')} />}
      <UnbilledCard client={client} entries={entries} />
      <EarningsSection clientId={client.id} entries={entries} />
      <ClientProjectsSection client={client} />
      <View>
        <SectionHeading title={t('catalog.manage')} />
        <ListRow
          icon="archive-outline"
          title={t(client.archived ? 'clientActions.restore' : 'clientActions.archive')}
          trailing={null}
          onPress={toggleArchived}
        />
        <ListRow
          icon="trash-outline"
          title={t('clientActions.delete')}
          trailing={null}
          isDestructive
          onPress={deleteClient}
        />
      </View>
    </ScrollBody>
  );
}
