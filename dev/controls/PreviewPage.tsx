import './previewPage.css'

import type { ReactElement } from 'react'
import { useStore } from 'zustand'

import { CONTROL_OPTIONS, POSITION_PRESETS, type ChoiceName } from './controlSchema'
import { previewControls, updateControls } from './previewControls'

const CONTROL_LABELS: Record<ChoiceName, string> = {
  airplane: 'Airplane mode',
  connection: 'Connection',
  storage: 'Free storage',
  permission: 'Location permission',
  locationServices: 'Location services',
  map: 'Map',
  database: 'Database',
  textScale: 'Text size',
  insets: 'Screen edges'
}

/** A wide window's page: the app in a phone-sized frame, and the controls beside it. */
export function PreviewPage(): ReactElement {
  const controls = useStore(previewControls)

  return (
    <main className="preview">
      {/* The text size and the insets are read once, when the app loads. */}
      <iframe key={controls.textScale + controls.insets} title="Tailspot" src={location.href} />
      <aside>
        <h1>Tailspot preview</h1>
        <p>Each control is also a URL parameter, such as ?airplane=on. Escape is Android’s back button.</p>
        {(Object.keys(CONTROL_OPTIONS) as ChoiceName[]).map(name => (
          <fieldset key={name}>
            <legend>{CONTROL_LABELS[name]}</legend>
            {CONTROL_OPTIONS[name].map(option => (
              <label key={option}>
                <input
                  type="radio"
                  name={name}
                  checked={controls[name] === option}
                  onChange={() => updateControls({ [name]: option })}
                />
                {option}
              </label>
            ))}
          </fieldset>
        ))}
        <fieldset>
          <legend>Position</legend>
          {Object.entries(POSITION_PRESETS).map(([label, position]) => (
            <label key={label}>
              <input
                type="radio"
                name="position"
                checked={controls.position === position}
                onChange={() => updateControls({ position })}
              />
              {label}
            </label>
          ))}
        </fieldset>
      </aside>
    </main>
  )
}
