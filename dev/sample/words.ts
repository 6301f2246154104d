/** Chinese text with its pinyin initials. */
export interface Word {
  text: string;
  initials: string;
}

export function words(list: string): Word[] {
  return [...list.matchAll(/(\S+)=(\S+)/g)].map(([, text, initials]) => ({ text, initials }));
}

export function joined(...parts: Word[]): Word {
  return { text: parts.map((part) => part.text).join(''), initials: parts.map((part) => part.initials).join('') };
}

// Companies are named for trees and landscapes, which keeps them clear of the real ones.
export const TREES = words('松=S 柏=B 杉=S 桐=T 枫=F 榕=R 楠=N 槐=H 樟=Z 榆=Y 桦=H 棠=T 梓=Z 柳=L 檀=T 橡=X');
export const PLACES = words('岳=Y 川=C 泽=Z 岭=L 溪=X 原=Y 洲=Z 湾=W 谷=G 泉=Q');

export const SECTORS = words('消费=XF 科技=KJ 医药=YY 新能源=XNY 金融=JR 制造=ZZ');

export const THEMES = {
  equity: words('精选股票=JXGP 龙头股票=LTGP 成长股票=CZGP 产业股票=CYGP 先锋股票=XFGP'),
  hybrid: words('优选混合=YXHH 价值混合=JZHH 灵活配置混合=LHPZHH 机遇三年持有期灵活配置混合型发起式=JYSNCYQLHPZHHXFQS'),
  index: words('指数=ZS 指数增强=ZSZQ ETF联接=ETFLJ'),
  bond: words('稳健债券=WJZQ 纯债债券=CZZQ 信用增利债券=XYZLZQ 双利债券=SLZQ 中短债债券=ZDZZQ 可转债债券=KZZZQ'),
  money: words('现金宝货币=XJBHB 日添利货币=RTLHB 活期货币=HQHB'),
  qdii: words('全球精选(QDII)=QQJXQDII 海外科技(QDII)=HWKJQDII 亚太优势(QDII)=YTYSQDII 环球消费(QDII)=HQXFQDII'),
};

export const [FLAT_THEME] = words('恒一债券=HYZQ');
export const SHARE_CLASSES = words('A=A C=C E=E D=D');

/** The lucky words that tell one company's funds apart. */
export const BRANDS = words('安=A 瑞=R 鑫=X 恒=H 泰=T 嘉=J 睿=R 丰=F 锦=J 启=Q 聚=J').flatMap((first) =>
  words('和=H 盈=Y 享=X 利=L 远=Y 诚=C 悦=Y 福=F 达=D 兴=X').map((second) => joined(first, second)),
);

/** By sector. */
export const TRADES = [
  ['食品', '酒业', '家居'],
  ['电子', '软件', '半导体'],
  ['药业', '生物', '医疗'],
  ['锂能', '光电', '风能'],
  ['银行', '证券', '保险'],
  ['重工', '精密', '机电'],
];

export const SURNAMES = [...'王李张刘陈杨赵黄周吴徐孙胡朱高林何郭马罗'];
export const GIVEN_NAMES = [...'明华伟芳敏静磊洋勇艳杰涛超霞平刚宁远晨'];
