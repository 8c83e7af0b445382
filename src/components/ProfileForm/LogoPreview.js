import { StyleSheet } from 'react-native'
import { useStyles } from '../../theme/index.js'
import { CompanyLogo } from '../CompanyLogo/index.js'
import { IconDisc, PressableScale } from '../ui/index.js'

/** The logo as a button that removes it, or a placeholder when `logo` is null. */
export function LogoPreview ({ logo, onRemove }) {
  const styles = useStyles(createStyles)
  if (!logo) return <CompanyLogo />

  return (
    <PressableScale aria-label='Remove logo' onPress={onRemove}>
      <CompanyLogo uri={logo.uri} />
      <IconDisc icon='close' tone='neutral' isSolid size={26} style={styles.removeMark} />
    </PressableScale>
  )
}

const createStyles = ({ colors }) => StyleSheet.create({
  removeMark: { position: 'absolute', top: -8, right: -8, borderWidth: 2, borderColor: colors.surface }
})
