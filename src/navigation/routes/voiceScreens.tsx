import { RootStack, SHEET_OPTIONS } from '../rootStack';
import { PasteTodosSheet } from '../screens/PasteTodosSheet';
import { ProposalEditorSheet } from '../screens/ProposalEditorSheet';
import { VoiceSheet } from '../screens/VoiceSheet';

export const voiceScreens = (
  <>
    <RootStack.Screen name="Voice" component={VoiceSheet} options={SHEET_OPTIONS} />
    <RootStack.Screen
      name="ProposalEditor"
      component={ProposalEditorSheet}
      options={SHEET_OPTIONS}
    />
    <RootStack.Screen name="PasteTodos" component={PasteTodosSheet} options={SHEET_OPTIONS} />
  </>
);
