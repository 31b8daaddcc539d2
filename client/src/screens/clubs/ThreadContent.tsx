import type { ClubThread } from '@bellpack/domain/api/clubMessages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '../../components/feedback/Banner';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { Text } from '../../components/text/Text';
import { joinDetails } from '../../formatting/joinDetails';
import { useActiveMembership } from '../../hooks/useActiveMembership';
import { HEADER_HEIGHT } from '../../theme/spacing';
import { MessageBubble } from './MessageBubble';
import { MessageComposer } from './MessageComposer';
import { useMarkThreadRead } from './useMarkThreadRead';

export function ThreadContent({ thread }: { thread: ClubThread }): ReactElement {
  const { t } = useTranslation('clubs');
  const insets = useSafeAreaInsets();
  const isOwnThread = useActiveMembership().id === thread.membershipId;
  useMarkThreadRead(thread);

  return (
    <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
      <ScreenHeader title={joinDetails(!isOwnThread && thread.memberName, thread.clubName)} />
      {/* `automaticOffset` would measure the position while Android's opening transition scales the screen. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={insets.top + HEADER_HEIGHT}
        style={{ flex: 1 }}
      >
        {/* An inverted list keeps the newest message in view as the keyboard opens. FlashList cannot be inverted. */}
        <FlatList
          inverted
          data={thread.messages}
          keyExtractor={(message) => message.id}
          renderItem={({ item }) => <MessageBubble message={item} />}
          keyboardShouldPersistTaps="handled"
          // On Android, text in a row that has been clipped can no longer be selected.
          removeClippedSubviews={false}
          ListHeaderComponent={<View className="h-2" />}
          ListFooterComponent={
            <Text variant="secondary" className="p-4 text-center">
              {t('thread.notice')}
            </Text>
          }
        />
        {thread.isMemberActive ? (
          <MessageComposer threadId={thread.id} />
        ) : (
          <View className="px-4 pb-3">
            <Banner message={t('thread.memberLeft', { name: thread.memberName })} />
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
