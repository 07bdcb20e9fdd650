import { useNavigation } from '@react-navigation/native';

import useImportProject from '../../hooks/useImportProject';
import { BottomBar, Button } from '../common';

export default function HomeActions() {
  const navigation = useNavigation();
  const { pickAndImportFile } = useImportProject();
  return (
    <BottomBar className="flex-row gap-2 px-4 py-3">
      <Button label="Import" variant="secondary" onPress={pickAndImportFile} />
      <Button
        label="New project"
        variant="accent"
        icon="add"
        className="flex-1"
        onPress={() => navigation.navigate('NewProject')}
      />
    </BottomBar>
  );
}
