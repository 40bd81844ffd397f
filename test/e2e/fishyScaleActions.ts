import type { Page } from '@playwright/test'

import { pressButton } from './fixtures'

/** Opens typed entry by a tap on the wheel's value, which works at every screen size. */
export async function typeMeasurement(page: Page, dialName: string, text: string): Promise<void> {
  await page.getByRole('slider', { name: dialName }).click()
  await page.getByRole('alertdialog').getByRole('textbox').fill(text)
  await pressButton(page, 'Set')
}

export async function typeSize(page: Page, length: string, girth: string): Promise<void> {
  await typeMeasurement(page, 'length', length)
  await typeMeasurement(page, 'Girth', girth)
}

export async function searchSpecies(page: Page, query: string): Promise<void> {
  await pressButton(page, /change species/)
  await page.getByRole('searchbox').fill(query)
}

export async function chooseSpecies(page: Page, commonName: string): Promise<void> {
  await searchSpecies(page, commonName)
  await page.getByRole('radio', { name: commonName }).first().click()
}

export async function saveEstimate(page: Page): Promise<void> {
  await pressButton(page, 'Save estimate')
  await page.getByText('Saved to My estimates').waitFor()
}

export async function openNewestEstimate(page: Page): Promise<void> {
  await page.getByTestId('estimate').first().click()
  await page.getByRole('textbox', { name: 'Note' }).waitFor()
}
