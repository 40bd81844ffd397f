import List from 'lucide-react-native/icons/list'
import MapIcon from 'lucide-react-native/icons/map'
import { useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Screen } from '@/components/Screen'
import { StackHeader } from '@/components/ScreenHeader'
import { SearchField } from '@/components/SearchField'
import { FLOATING_SHADOW, SPACING } from '@/constants/theme'
import { useServices } from '@/contexts/services'
import { useSettings } from '@/contexts/settings'
import type { Coordinates } from '@/domain/places/geodesy'
import { formatRadius } from '@/domain/settings/settings'
import { useIsOffline } from '@/hooks/useIsOffline'

import { OfflineChart } from '../chart/OfflineChart'
import { DeferredMap } from './DeferredMap'
import { EmptyRange } from './EmptyRange'
import { EmptySearch } from './EmptySearch'
import { ItemCard } from './ItemCard'
import { ItemList } from './ItemList'
import { ItemRow } from './ItemRow'
import { LocationNotice } from './LocationNotice'
import { MapButtons } from './MapButtons'
import type { MapItem } from './mapItem'
import { RangeChips } from './RangeChips'
import { useNearbyItems } from './useNearbyItems'
import { useUserLocation } from './useUserLocation'

type PlaceBrowserProps = {
  title: string
  pluralNoun: 'places' | 'spots'
  /** Sorted by name. */
  items: MapItem[]
  /** Selected, and shown at any distance, whenever it changes. */
  highlightedItem?: MapItem | null
  notice?: ReactNode
  /** Shown while there are no items at all. */
  placeholder?: { map: ReactNode; list: ReactNode }
  /** Clears the home bar itself. */
  footer?: ReactNode
  onLongPress?: (coordinates: Coordinates) => void
}

// The share of the map that a card may cover before its text scrolls.
const MAX_CARD_SHARE = '72%'

// Below this height a card, the footer and the selected pin do not all fit.
const SHORT_SCREEN_HEIGHT = 700

const SEARCH_PLACEHOLDERS = { places: 'Town, county, bay or name', spots: 'Name, note or town' }

/** The map and the list of one kind of place. */
export function PlaceBrowser({
  title,
  pluralNoun,
  items,
  highlightedItem,
  notice,
  placeholder,
  footer,
  onLongPress
}: PlaceBrowserProps): ReactElement {
  const { StreetMap } = useServices()
  const { units } = useSettings()
  const insets = useSafeAreaInsets()
  const windowHeight = useWindowDimensions().height
  const isOffline = useIsOffline()
  const locationState = useUserLocation()
  const position = locationState.status === 'located' ? locationState.fix : null
  const { range, query, search, visibleItems, selectedItem, camera, selectItem, changeRange, changeQuery } =
    useNearbyItems(items, position, highlightedItem)
  // `search` is the list with its search field focused.
  const [view, setView] = useState<'map' | 'list' | 'search'>('map')
  const [prefersChart, setPrefersChart] = useState(false)
  const [cardHeight, setCardHeight] = useState(0)

  const isListShown = view !== 'map'
  const canShowStreetMap = StreetMap !== null && !isOffline
  const radiusMi = position && !search && range !== 'all' ? range : null
  const isFooterShown = footer !== undefined && !search && !(selectedItem && windowHeight < SHORT_SCREEN_HEIGHT)
  const homeBarHeight = isFooterShown ? 0 : insets.bottom
  const [nearestItem] = visibleItems
  const hasRangeChips = position !== null && !search

  const switchMap = (): void => setPrefersChart(!prefersChart)
  const centerMap = (): void => changeRange(range)
  const showList = (): void => setView('list')
  const openSearch = (): void => setView('search')
  const clearSearch = (): void => changeQuery('')

  function getMapAction(): 'center' | 'openSearch' | 'clearSearch' | null {
    if (hasRangeChips) return 'center'
    if (!nearestItem) return null

    return search ? 'clearSearch' : 'openSearch'
  }

  function describeItems(): string | undefined {
    if (items.length === 0) return undefined
    if (search)
      return `${visibleItems.length.toLocaleString('en-US')} ${search.town ? `near ${search.town.name}` : 'found'}`
    if (!radiusMi) return `All ${items.length.toLocaleString('en-US')}, ${position ? 'nearest first' : 'A to Z'}`

    return `${visibleItems.length}${pluralNoun === 'spots' ? ` of ${items.length}` : ''} within ${formatRadius(radiusMi, units)}`
  }

  function renderEmptyState(layout: 'map' | 'list'): ReactNode {
    if (search) return <EmptySearch layout={layout} pluralNoun={pluralNoun} onClear={clearSearch} />
    if (items.length === 0 || !position || !radiusMi) return placeholder?.[layout]

    return (
      <EmptyRange
        layout={layout}
        {...{ items, pluralNoun, position, radiusMi }}
        onChangeRange={nextRange => {
          changeRange(nextRange)
          if (nextRange === 'all') showList()
        }}
      />
    )
  }

  function renderCard(): ReactNode {
    if (selectedItem)
      return <ItemCard key={selectedItem.id} item={selectedItem} position={position} onClose={() => selectItem(null)} />
    if (isListShown) return null
    if (!nearestItem) return renderEmptyState('map')

    return (
      position && !search && <ItemRow eyebrow="Nearest" item={nearestItem} position={position} onPress={selectItem} />
    )
  }

  const card = renderCard()

  return (
    <Screen>
      <StackHeader
        title={title}
        subtitle={describeItems()}
        accessory={
          <Button
            label={isListShown ? 'Map' : 'List'}
            icon={isListShown ? MapIcon : List}
            variant="secondary"
            onPress={() => setView(isListShown ? 'map' : 'list')}
          />
        }
      />
      {isListShown && items.length > 0 && (
        <View style={styles.search}>
          <SearchField
            label={`Search ${pluralNoun}`}
            placeholder={SEARCH_PLACEHOLDERS[pluralNoun]}
            autoFocus={view === 'search'}
            value={query}
            onChangeText={changeQuery}
          />
        </View>
      )}
      {hasRangeChips && <RangeChips range={range} onChange={changeRange} />}
      <View style={[styles.notices, !hasRangeChips && styles.noticesUnderHeader]}>
        {/* On a small phone the keyboard and this notice would leave no room for the matches. */}
        {!search && <LocationNotice status={locationState.status} />}
        {notice}
      </View>
      <View style={styles.body}>
        {!isListShown && (
          <DeferredMap
            component={canShowStreetMap && !prefersChart ? StreetMap : OfflineChart}
            camera={camera}
            bottomInset={card ? cardHeight : homeBarHeight}
            userPosition={position}
            radiusMi={radiusMi}
            pins={visibleItems}
            selectedPinId={selectedItem?.id ?? null}
            onSelectPin={selectItem}
            onLongPress={onLongPress}
          />
        )}
        {isListShown && !nearestItem && renderEmptyState('list')}
        {isListShown && nearestItem && (
          <ItemList
            scrollResetKey={`${range} ${query}`}
            items={visibleItems}
            position={position ?? search?.town ?? null}
            selectedId={selectedItem?.id}
            bottomInset={card ? cardHeight : homeBarHeight}
            onSelect={selectItem}
          />
        )}
        <View style={[styles.overlay, { paddingBottom: card ? 0 : homeBarHeight }]}>
          {!isListShown && !selectedItem && (
            <MapButtons
              otherMap={canShowStreetMap ? (prefersChart ? 'street map' : 'offline chart') : null}
              action={getMapAction()}
              onSwitchMap={switchMap}
              onCenter={centerMap}
              onOpenSearch={openSearch}
              onClearSearch={clearSearch}
            />
          )}
          {card && (
            <View
              onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
              style={[styles.cardSlot, { paddingBottom: Math.max(homeBarHeight, SPACING.md) }]}
            >
              <Card style={styles.card}>{card}</Card>
            </View>
          )}
        </View>
      </View>
      {isFooterShown && footer}
    </Screen>
  )
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
  notices: { gap: SPACING.xs, paddingBottom: SPACING.sm, paddingHorizontal: SPACING.lg },
  noticesUnderHeader: { paddingTop: SPACING.xs },
  body: { flex: 1 },
  overlay: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  card: { boxShadow: FLOATING_SHADOW, flexShrink: 1 },
  cardSlot: { maxHeight: MAX_CARD_SHARE, paddingHorizontal: SPACING.md }
})
