import type { FundType } from '@/core/funds/fund';
import { words, type Word } from './words';

export interface Category {
  type: FundType;
  name: string;
  /** How its funds' names end, before their share class. */
  themes: Word[];
}

/** With each category, about how many of every 200 real funds are in it. */
const CATEGORIES: [FundType, name: string, weight: number, themes: string][] = [
  ['hybrid', '混合型-偏股', 40, '混合=HH 精选混合=JXHH 成长混合发起式=CZHHFQS 一年持有期混合=YNCYQHH'],
  ['hybrid', '混合型-灵活', 17, '灵活配置混合=LHPZHH 混合(LOF)=HHLOF'],
  ['hybrid', '混合型-偏债', 10, '6个月持有期混合=6GYCYQHH 稳健回报混合=WJHBHH'],
  ['hybrid', '混合型-平衡', 1, '平衡混合=PHHH'],
  ['hybrid', '混合型-绝对收益', 1, '量化对冲三个月定开混合=LHDCSGYDKHH'],
  ['hybrid', '混合型', 0.25, '混合=HH'],
  ['hybrid', 'FOF-稳健型', 4, '稳健养老目标一年持有混合(FOF)=WJYLMBYNCYHHFOF'],
  ['hybrid', 'FOF-均衡型', 2, '养老2040三年持有混合发起式(FOF)=YL2040SNCYHHFQSFOF'],
  ['hybrid', 'FOF-进取型', 2, '积极配置3个月持有(FOF)=JJPZ3GYCYFOF'],
  ['index', '指数型-股票', 37, '50ETF=50ETF 主题ETF发起式联接=ZTETFFQSLJ 300指数增强=300ZSZQ 行业指数(LOF)=HYZSLOF'],
  ['index', '指数型-固收', 5, '1-3年政策性金融债指数=13NZCXJRZZS 同业存单AAA指数7天持有=TYCDAAAZS7TCY'],
  ['index', '指数型-其他', 0.5, '黄金ETF联接=HJETFLJ'],
  ['index', '商品', 0.25, '商品期货(LOF)=SPQHLOF'],
  ['bond', '债券型-长债', 26, '纯债债券=CZZQ 一年定期开放债券=YNDQKFZQ 债券=ZQ'],
  ['bond', '债券型-混合二级', 12, '增强回报债券=ZQHBZQ 可转债债券=KZZZQ'],
  ['bond', '债券型-混合一级', 7, '双利债券=SLZQ 信用增利债券(LOF)=XYZLZQLOF'],
  ['bond', '债券型-中短债', 7, '90天滚动持有中短债=90TGDCYZDZ 短债债券=DZZQ'],
  ['bond', '债券型', 0.25, '债券=ZQ'],
  ['equity', '股票型', 8, '股票=GP 量化选股股票发起式=LHXGGPFQS'],
  ['equity', 'REITs', 0.5, '产业园REIT=CYYREIT'],
  ['money', '货币型-普通货币', 7, '货币=HB 现金宝货币=XJBHB'],
  ['money', '货币型-浮动净值', 0.25, '浮动净值货币=FDJZHB'],
  ['qdii', '指数型-海外股票', 3, '海外100ETF发起式联接(QDII)人民币=HW100ETFFQSLJQDIIRMB'],
  ['qdii', 'QDII-混合偏股', 1, '全球优质企业混合(QDII)=QQYZQYHHQDII'],
  ['qdii', 'QDII-普通股票', 0.5, '亚太精选股票(QDII)=YTJXGPQDII'],
  ['qdii', 'QDII-纯债', 0.5, '全球债券(QDII)=QQZQQDII'],
  ['qdii', 'QDII-混合灵活', 0.25, '全球配置混合(QDII)=QQPZHHQDII'],
  ['qdii', 'QDII-混合债', 0.25, '亚洲收益债券(QDII)=YZSYZQQDII'],
  ['qdii', 'QDII-混合平衡', 0.25, '环球平衡(QDII)=HQPHQDII'],
  ['qdii', 'QDII-商品', 0.25, '原油(QDII-LOF)=YYQDIILOF'],
  ['qdii', 'QDII-FOF', 0.25, '全球多元配置(QDII-FOF)=QQDYPZQDIIFOF'],
  ['qdii', 'QDII-REITs', 0.25, '全球不动产(QDII)=QQBDCQDII'],
];

const LEAST_WEIGHT = 0.25;

/** Each category as often as its weight says, to pick from at random. */
export const WEIGHTED_CATEGORIES = CATEGORIES.flatMap(([type, name, weight, themes]) =>
  new Array<Category>(weight / LEAST_WEIGHT).fill({ type, name, themes: words(themes) }),
);

export const USUAL_CATEGORIES: Record<FundType, string> = {
  equity: '股票型',
  hybrid: '混合型-偏股',
  index: '指数型-股票',
  bond: '债券型-长债',
  money: '货币型-普通货币',
  qdii: 'QDII-普通股票',
};
