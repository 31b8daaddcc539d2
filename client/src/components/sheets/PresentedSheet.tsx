import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useContext, useEffect, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN } from '../../theme/spacing';
import { Button } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { useAndroidBackButton } from '../layout/useAndroidBackButton';
import { useBottomInset } from '../layout/useBottomInset';
import { Text } from '../text/Text';
import { SheetBackdrop } from './SheetBackdrop';
import { SheetBackground } from './SheetBackground';
import { SheetContainer } from './SheetContainer';
import { SheetHandle } from './SheetHandle';

const LIST_SNAP_POINTS = ['92%'];

export interface PresentedSheetProps {
  title: string;
  onClose: () => void;
  /** `content` fits and scrolls its children. `list` has a fixed height, for a child that scrolls itself. */
  layout?: 'content' | 'list';
  /** Labels the closing button "Done", for a sheet whose changes apply immediately. */
  hasDoneButton?: boolean;
  children: ReactNode;
}

/** Slides in when mounted and out when unmounted. */
export function PresentedSheet({
  title,
  onClose,
  layout = 'content',
  hasDoneButton = false,
  children,
}: PresentedSheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset({ coversTabBar: true });
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const modalRef = useRef<BottomSheetModal>(null);

  useLayoutEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => modal?.dismiss();
  }, []);

  useAndroidBackButton(true, onClose);

  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);

  function handleDismiss(): void {
    // The library also reports the end of the closing animation, when this component is already unmounted.
    if (modalRef.current) onClose();
  }

  const titleBar = (
    <View className="flex-row items-center pl-4 pr-1.5">
      <Text variant="section" className="flex-1">
        {title}
      </Text>
      {hasDoneButton ? (
        <Button variant="text" label={t('actions.done')} onPress={onClose} />
      ) : (
        <IconButton icon="close" accessibilityLabel={t('actions.close')} onPress={onClose} />
      )}
    </View>
  );

  // The portal is outside the navigator, so the screen's navigation contexts are provided again.
  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      stackBehavior="push"
      topInset={insets.top + SCREEN_MARGIN}
      enableDynamicSizing={layout === 'content'}
      snapPoints={layout === 'list' ? LIST_SNAP_POINTS : undefined}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          {layout === 'list' ? (
            <View className="flex-1">
              {titleBar}
              {children}
            </View>
          ) : (
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              {titleBar}
              <View className="gap-4 px-4 pt-2" style={{ paddingBottom: bottomInset + SCREEN_MARGIN }}>
                {children}
              </View>
            </BottomSheetScrollView>
          )}
        </NavigationRouteContext>
      </NavigationContext>
    </BottomSheetModal>
  );
}
