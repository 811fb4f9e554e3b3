import { useTranslation } from 'react-i18next';

import { REWRITE_STYLES, type RewriteStyle } from '../../domain/documents/client';
import { useAppStore } from '../../hooks/useAppStore';
import { selectProjectClient } from '../../store/rewriteInput';
import { ChoiceChips } from '../UI/ChoiceChips';
import { FieldFrame } from '../UI/FieldFrame';

interface StyleSelectorProps {
  projectId: string | null;
  value: RewriteStyle;
  onChange: (style: RewriteStyle) => void;
}

export function StyleSelector({ projectId, value, onChange }: StyleSelectorProps) {
  const { t } = useTranslation();
  const clientName = useAppStore((state) => selectProjectClient(state, projectId)?.name);
  const label = clientName ? t('rewrite.clientStyle', { clientName }) : t('rewrite.style');
  return (
    <FieldFrame label={label}>
      <ChoiceChips
        label={label}
        options={REWRITE_STYLES.map((style) => ({
          value: style,
          label: t(`rewrite.styles.${style}`),
        }))}
        value={value}
        onChange={(style) => {
          if (style !== value) onChange(style);
        }}
      />
    </FieldFrame>
  );
}
