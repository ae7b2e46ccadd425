import { Heading } from '@/components/common/Heading';
import { RadioGroup } from '@/components/common/RadioGroup';
import { ObjectIllustration } from '@/components/illustrations/ObjectIllustration';
import { SceneIllustration } from '@/components/illustrations/SceneIllustration';

export function ChallengeQuestion({ question, optionIndex, onSelect }) {
  const options = question.options.map(({ label, illustration }, index) => ({
    value: index,
    label,
    illustration: illustration && <ObjectIllustration name={illustration} size={44} />,
  }));
  return (
    <>
      {question.scene && <SceneIllustration scene={question.scene} />}
      <Heading focusKey={question.text}>{question.text}</Heading>
      <RadioGroup label={question.text} options={options} value={optionIndex} onChange={onSelect} />
    </>
  );
}
