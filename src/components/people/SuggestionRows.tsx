import { Fragment, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider } from '@/components/common/CardRow';
import type { Suggestion } from '@/services/api/types';

import { PersonRow } from './PersonRow';

/** Not virtualized: the server sends one short page of suggestions. */
export function SuggestionRows({ suggestions }: { suggestions: Suggestion[] }): JSX.Element {
  const { t } = useTranslation();
  return (
    <View>
      {suggestions.map((suggestion, index) => (
        <Fragment key={suggestion.id}>
          {index > 0 && <Divider />}
          <PersonRow
            person={suggestion}
            subtitle={t(`people.suggestions.reasons.${suggestion.reason}`, {
              count: suggestion.count,
            })}
          />
        </Fragment>
      ))}
    </View>
  );
}
