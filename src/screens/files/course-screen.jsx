import { useSelector } from 'react-redux';

import { Button } from '#src/components/button.jsx';
import { Card } from '#src/components/card.jsx';
import { Column } from '#src/components/layout/column.jsx';
import { ListRow } from '#src/components/list-row.jsx';
import { LoadingState } from '#src/components/loading-state.jsx';
import { Screen } from '#src/components/screen.jsx';
import { SectionHeading } from '#src/components/section.jsx';
import { Caption } from '#src/components/text.jsx';
import { confirm } from '#src/confirm/confirm.js';
import { useWords } from '#src/i18n/use-words.js';
import { useSendCourseMutation } from '#src/store/api/files-api.js';
import { selectLink } from '#src/store/link-slice.js';
import { selectEvent, selectRow } from '#src/store/view.js';
import { toast } from '#src/toast/toast.js';

import { CourseCard } from './course-card.jsx';
import { FileGuide } from './file-guide.jsx';
import { UploadNotice } from './upload-notice.jsx';
import { useUpload } from './use-upload.js';

export function CourseScreen({ navigation }) {
  const { format, t } = useWords();
  const event = useSelector(selectEvent);
  const course = useSelector((state) => selectRow(state, 'course', event?.id));
  const [sendCourse, { isSuccess }] = useSendCourseMutation();
  const isArriving = useSelector((state) => isSuccess && selectLink(state).busy);
  const { busy, failure, pick, send } = useUpload(sendCourse);

  const mayReplace = (file) =>
    confirm({
      title: t('files.course.replaceTitle'),
      message: t('files.course.replaceMessage', { file: file.name }),
      confirmLabel: t('files.course.replaceConfirm'),
    });

  async function choose() {
    const file = await pick();

    if (!file || (course && !(await mayReplace(file)))) return;
    if (await send({ file })) toast(t('files.course.saved'));
  }

  function content() {
    if (!course)
      return busy || isArriving ? <LoadingState message={t('files.reading')} /> : <FileGuide kind="course" />;

    return (
      <>
        <CourseCard course={course} />
        {course.waypoints.length > 0 ? (
          <Column>
            <SectionHeading title={t('files.course.waypointsTitle')} />
            <Caption>{t('files.course.guide.stationsHint')}</Caption>
          </Column>
        ) : null}
      </>
    );
  }

  const waypointRow = ({ index, item }) => (
    <Card padding={0}>
      <ListRow
        dense
        icon="flag-variant"
        subtitle={format.coordinates(item)}
        title={item.name || t('files.course.unnamed', { number: index + 1 })}
      />
    </Card>
  );

  return (
    <Screen
      footer={
        <>
          {busy ? null : <UploadNotice failure={failure} />}
          <Button
            busy={busy}
            icon="folder-open-outline"
            title={t(course ? 'files.course.replace' : 'files.choose')}
            variant={course ? 'outline' : 'primary'}
            onPress={choose}
          />
          {isSuccess && course ? <Button title={t('common.done')} onPress={() => navigation.goBack()} /> : null}
        </>
      }
      list={
        course ? { data: course.waypoints, keyExtractor: (_, index) => String(index), renderItem: waypointRow } : null
      }
      subtitle={event?.name}
      title={t('files.course.title')}
    >
      {content()}
    </Screen>
  );
}
