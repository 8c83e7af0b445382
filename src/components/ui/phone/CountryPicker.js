import { useState } from 'react'
import { SectionList } from 'react-native'
import { Divider } from '../Card.js'
import { Checkbox } from '../Checkbox.js'
import { ListRow } from '../ListRow.js'
import { NoSearchResults } from '../NoSearchResults.js'
import { SearchField } from '../SearchField.js'
import { SectionLabel } from '../SectionLabel.js'
import { BottomSheet } from '../sheet/BottomSheet.js'
import { Text } from '../Text.js'
import { getCountry, getDeviceCountryCodes, searchCountries } from './countries.js'

function getSections (query, selectedCode) {
  const matches = searchCountries(query)
  if (matches.length === 0) return []
  if (query.trim() !== '') return [{ title: 'Results', data: matches }]

  const suggestedCodes = new Set([...getDeviceCountryCodes(), selectedCode])
  return [{ title: 'Suggested', data: [...suggestedCodes].map(getCountry) }, { title: 'All countries', data: matches }]
}

function CountryRow ({ country, isSelected, onSelect }) {
  return (
    <ListRow
      isFlush
      role='radio'
      aria-label={`${country.name} ${country.callingCode}`}
      aria-checked={isSelected}
      title={country.name}
      leading={<Text variant='title2'>{country.flag}</Text>}
      trailing={
        <>
          {isSelected && <Checkbox isChecked />}
          <Text color='textSecondary'>{country.callingCode}</Text>
        </>
      }
      onPress={() => onSelect(country.code)}
    />
  )
}

function CountryList ({ selectedCode, onSelect }) {
  const [query, setQuery] = useState('')

  return (
    <>
      <SearchField placeholder='Search country or code' value={query} onChangeText={setQuery} />
      <SectionList
        sections={getSections(query, selectedCode)}
        keyExtractor={(country) => country.code}
        renderSectionHeader={({ section }) => <SectionLabel>{section.title}</SectionLabel>}
        renderItem={({ item }) => (
          <CountryRow country={item} isSelected={item.code === selectedCode} onSelect={onSelect} />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <NoSearchResults query={query} message='Try a name, or a code like +44.' onClear={() => setQuery('')} />
        }
        initialNumToRender={14}
        stickySectionHeadersEnabled={false}
        keyboardDismissMode='on-drag'
        keyboardShouldPersistTaps='handled'
      />
    </>
  )
}

export function CountryPicker ({ isOpen, onClose, selectedCode, onSelect }) {
  return (
    <BottomSheet hasList title='Country code' isOpen={isOpen} onClose={onClose}>
      <CountryList selectedCode={selectedCode} onSelect={onSelect} />
    </BottomSheet>
  )
}
