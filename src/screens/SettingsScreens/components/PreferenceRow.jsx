import { useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { selectPreferences, setPreferences } from '../../../store/preferences'
import { ChoiceDialog, ListRow } from '../../../ui'

/** Shows the preference `preferenceKey`, and offers its `values` in a dialog. */
export function PreferenceRow({ preferenceKey, icon, title, message, values, getLabel }) {
  const dispatch = useDispatch()
  const currentValue = useSelector(selectPreferences)[preferenceKey]
  const [isDialogOpen, setIsDialogOpen] = useState(false)

  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        description={getLabel(currentValue)}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <ChoiceDialog
          title={title}
          message={message}
          options={values.map(value => ({ value, label: getLabel(value) }))}
          value={currentValue}
          onSelect={value => dispatch(setPreferences({ [preferenceKey]: value }))}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </>
  )
}
