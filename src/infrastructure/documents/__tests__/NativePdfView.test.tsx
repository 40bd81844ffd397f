import { fireEvent, render, screen } from '@testing-library/react-native'
import { createRef } from 'react'
import { Platform } from 'react-native'
import Pdf from 'react-native-pdf'

import { NativePdfView } from '../NativePdfView'

// The library's JavaScript is real; only its native modules are absent.
jest.mock('react-native-blob-util', () => ({ fs: { dirs: { CacheDir: '/cache' }, unlink: async () => {} } }))

function renderView() {
  const props = {
    ref: createRef(),
    fileName: 'a.pdf',
    initialPage: 3,
    backgroundColor: '#FFFFFF',
    onPageChange: jest.fn(),
    onLinkPress: jest.fn(),
    onError: jest.fn()
  }
  render(<NativePdfView {...props} />)
  return props
}

const getNativeProps = () => screen.UNSAFE_getByProps({ path: '/mock/document/regulations/a.pdf' }).props
const sendNativeMessage = message => getNativeProps().onChange({ nativeEvent: { message } })

it('opens the local file at the initial page, fitted to the width', () => {
  renderView()

  expect(getNativeProps()).toMatchObject({ page: 3, fitPolicy: 0, enableDoubleTapZoom: true, trustAllCerts: false })
})

it('reports the page on load and on scroll', () => {
  const { onPageChange } = renderView()
  sendNativeMessage('loadComplete|12|360|640')
  sendNativeMessage('pageChanged|5|12')

  expect(onPageChange.mock.calls).toEqual([
    [3, 12],
    [5, 12]
  ])
})

it('reports links and errors', () => {
  const { onLinkPress, onError } = renderView()
  sendNativeMessage('linkPressed|https://agency.test/')
  sendNativeMessage('error|Load pdf failed.')

  expect(onLinkPress).toHaveBeenCalledWith('https://agency.test/')
  expect(onError).toHaveBeenCalledTimes(1)
})

it('jumps by command, since a changed prop would reload the document', () => {
  const { ref } = renderView()
  const setPage = jest.spyOn(Pdf.prototype, 'setPage').mockImplementation(() => {})
  ref.current.goToPage(7)

  expect(setPage).toHaveBeenCalledWith(7)
  expect(getNativeProps().page).toBe(3)
})

it('keeps its native style when the color scheme changes', () => {
  const props = renderView()
  const { style } = getNativeProps()
  screen.rerender(<NativePdfView {...props} backgroundColor="#000000" />)

  expect(getNativeProps().style).toEqual(style)
})

it('returns to the reader’s page after a resize on iOS, and not before the document loads', () => {
  renderView()
  const setPage = jest
    .spyOn(Pdf.prototype, 'setPage')
    .mockReset()
    .mockImplementation(() => {})
  fireEvent(screen.getByTestId('pdf-frame'), 'layout')
  sendNativeMessage('pageChanged|5|12')
  fireEvent(screen.getByTestId('pdf-frame'), 'layout')

  expect(setPage.mock.calls).toEqual(Platform.OS === 'ios' ? [[5]] : [])
})
