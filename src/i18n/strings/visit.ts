import { inEveryLanguage } from '../../../domain/language';

export const visit = inEveryLanguage({
  en: {
    propose: 'Propose a visit',
    indianTime: 'Times are in Indian time (IST).',
    day: 'Day',
    time: 'Time',
    accept: 'Accept',
    suggestAnother: 'Another time',
    cancel: 'Cancel visit',
  },
  hi: {
    propose: 'विज़िट का समय सुझाएँ',
    indianTime: 'समय भारतीय समय (IST) में है।',
    day: 'दिन',
    time: 'समय',
    accept: 'मंज़ूर',
    suggestAnother: 'दूसरा समय',
    cancel: 'रद्द करें',
  },
  te: {
    propose: 'సందర్శన ప్రతిపాదించండి',
    indianTime: 'సమయాలు భారత కాలమానంలో (IST) ఉన్నాయి.',
    day: 'రోజు',
    time: 'సమయం',
    accept: 'సరే',
    suggestAnother: 'వేరే సమయం',
    cancel: 'రద్దు',
  },
});
