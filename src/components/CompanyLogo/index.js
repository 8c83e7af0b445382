import { Image } from 'expo-image'
import { StyleSheet, View } from 'react-native'
import { radii, useStyles } from '../../theme/index.js'
import { Icon } from '../ui/index.js'

/** The logo at `uri`, or a placeholder without one. */
export function CompanyLogo ({ uri }) {
  const styles = useStyles(createStyles)

  return (
    <View style={styles.frame}>
      {uri
        ? <Image source={{ uri }} contentFit='contain' alt='Your logo' style={styles.image} />
        : <Icon name='image-outline' size={26} />}
    </View>
  )
}

const createStyles = ({ colors }) => StyleSheet.create({
  frame: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.surfaceMuted
  },
  // White in both themes, as behind a transparent logo on the report page.
  image: { width: '100%', height: '100%', backgroundColor: colors.onMedia }
})
