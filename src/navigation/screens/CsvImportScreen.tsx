import { ImportPreview } from '../../components/Csv/ImportPreview';
import { ImportProgress } from '../../components/Csv/ImportProgress';
import { ImportResult } from '../../components/Csv/ImportResult';
import { ImportStart } from '../../components/Csv/ImportStart';
import { useCsvImport } from '../../components/Csv/useCsvImport';

export function CsvImportScreen() {
  const { state, chooseFile, confirmImport, undoImport } = useCsvImport();
  switch (state.step) {
    case 'start':
      return <ImportStart errorMessage={state.errorMessage} onChooseFile={chooseFile} />;
    case 'progress':
      return <ImportProgress phase={state.phase} fraction={state.fraction} />;
    case 'preview':
      return (
        <ImportPreview
          plan={state.plan}
          onConfirm={() => confirmImport(state.plan)}
          onChooseFile={chooseFile}
        />
      );
    case 'done':
      return (
        <ImportResult plan={state.plan} onUndo={() => undoImport(state.plan, state.inverse)} />
      );
  }
}
