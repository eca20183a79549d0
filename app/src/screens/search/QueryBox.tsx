import { LIMITS } from '@tfr/contract/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HeaderBand, SearchBox, type TextFieldProps } from '../../components';

export function QueryBox(props: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <HeaderBand>
      <SearchBox
        role="searchbox"
        placeholder={t('finding.search.placeholder')}
        enterKeyHint="search"
        maxLength={LIMITS.searchLength}
        {...props}
      />
    </HeaderBand>
  );
}
